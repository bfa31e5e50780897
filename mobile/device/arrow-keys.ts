/** Props that let a keyboard move a slider by a number of steps. Phones use accessibility actions instead. */
export const adjustOnArrows: (adjust: (steps: number) => void) => object = () => ({})
