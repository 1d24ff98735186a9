import bcrypt from 'bcryptjs';

export function hashPassword({password, cost}) {
  return bcrypt.hashSync(password, cost);
}

export function verifyPassword({password, passwordHash}) {
  return bcrypt.compareSync(password, passwordHash);
}
