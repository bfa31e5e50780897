export const ResumeOffer = () => null
