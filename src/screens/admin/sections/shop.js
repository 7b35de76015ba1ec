// The shop's rows on the Admin screen.
export const shopSections = [];
