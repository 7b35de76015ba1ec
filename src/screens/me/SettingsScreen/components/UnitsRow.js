export const UnitsRow = () => null;
