import { createRouter } from '../http/router';

export const accountRoutes = () => createRouter();
