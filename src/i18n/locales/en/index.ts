import backup from './backup.json';
import core from './core.json';
import databases from './databases.json';
import map from './map.json';
import monitoring from './monitoring.json';
import photos from './photos.json';
import search from './search.json';
import templates from './templates.json';
import transfer from './transfer.json';

export const en = {
  ...core,
  ...templates,
  ...search,
  ...databases,
  ...map,
  ...photos,
  ...monitoring,
  ...transfer,
  ...backup,
};
