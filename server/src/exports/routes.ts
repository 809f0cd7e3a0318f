import { createRouter } from '../http/router';

export const exportRoutes = () => createRouter();
