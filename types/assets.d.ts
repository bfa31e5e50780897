declare module '*.sql' {
  const text: string
  export default text
}

declare module '*.wav' {
  const asset: number
  export default asset
}
