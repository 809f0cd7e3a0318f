import { createRouter } from '../http/router';

export const mediaRoutes = () => createRouter();
