export const PRINT_SERVER_HOST = '127.0.0.1';
export const PRINT_SERVER_PORT = 3100;
