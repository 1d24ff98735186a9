export const UNITS = ['mm', 'cm', 'm', 'm2', 'm3', 'deg', '%'];
