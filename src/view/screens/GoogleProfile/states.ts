const STATES = `Abia, Adamawa, Akwa Ibom, Anambra, Bauchi, Bayelsa, Benue, Borno,
  Cross River, Delta, Ebonyi, Edo, Ekiti, Enugu, Federal Capital Territory,
  Gombe, Imo, Jigawa, Kaduna, Kano, Katsina, Kebbi, Kogi, Kwara, Lagos,
  Nasarawa, Niger, Ogun, Ondo, Osun, Oyo, Plateau, Rivers, Sokoto, Taraba,
  Yobe, Zamfara`;

export const stateOptions = STATES.split(/,\s+/).map(name => ({
  label: name,
  value: name,
}));
