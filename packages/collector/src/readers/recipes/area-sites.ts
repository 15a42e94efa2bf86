import { alamo } from './alamo';
import { busboys } from './busboys';
import { geoDirectory } from './geodirectory';
import { libCal } from './libcal';
import { holocaustMuseum, libraryOfCongress, womenInTheArts } from './museum-apis';
import { MUSEUM_PAGES } from './museum-pages';
import { politicsAndProse } from './politics-and-prose';
import { clarice, glenEcho, opendate, theatreWashington } from './stages';

export const AREA_JSON_RECIPES = [
  alamo,
  busboys,
  geoDirectory,
  holocaustMuseum,
  libCal,
  libraryOfCongress,
  politicsAndProse,
  womenInTheArts,
];

export const AREA_HTML_RECIPES = [clarice, glenEcho, opendate, theatreWashington, ...MUSEUM_PAGES];
