import { AccountSection } from '../account/account-section'
import { TabScreen } from '../ds/layout/screens'
import { ScrollBody } from '../ds/layout/scroll-body'

export const SettingsScreen = () => (
  <TabScreen title="Settings" subtitle="Voice, sound and account">
    <ScrollBody>
      <AccountSection />
    </ScrollBody>
  </TabScreen>
)
