import { useNavigation } from '@react-navigation/native'

/** Returns the function that lets the user pick or create a session for a task. */
export const useAddToSession = () => {
  const navigation = useNavigation()
  return (taskId: string) => navigation.navigate('AddToSession', { taskId })
}
