export const APP_PORT = 8181;
export const BACKEND_PORTS = { real: 3100, fake: 3101 };
