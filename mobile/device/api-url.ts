/** Set when the app is built. Null in a build without a backend. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL || null
