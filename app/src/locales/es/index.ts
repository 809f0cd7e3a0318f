import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import documents from './documents.json';
import field from './field.json';
import imports from './imports.json';
import inventory from './inventory.json';
import listing from './listing.json';
import locations from './locations.json';
import notifications from './notifications.json';
import requests from './requests.json';
import settings from './settings.json';
import sync from './sync.json';

export const es = {
  ...common,
  auth,
  dashboard,
  documents,
  field,
  imports,
  inventory,
  listing,
  locations,
  notifications,
  requests,
  settings,
  sync,
};
