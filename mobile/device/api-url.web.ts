/** A page can set `ROUTINES_API_URL` ahead of the bundle, so that one built site can serve beside any backend. */
export const apiUrl =
  (window as { ROUTINES_API_URL?: string }).ROUTINES_API_URL || process.env.EXPO_PUBLIC_API_URL || null
