import { createRouter } from '../http/router';

export const geocodingRoutes = () => createRouter();
