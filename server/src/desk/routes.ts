import { createRouter } from '../http/router';

export const deskRoutes = () => createRouter();
