/** On a phone, styles are no shared sheet. */
export function keepStyleRules(): void {}
