import { createVehicleGuide } from '../src/guidance/vehicleGuide';
import { resolveWarning } from '../src/guidance/warning';
import {
  findModel,
  getGuidance,
  getManuals,
  getSearchData,
  getVehicleCatalog,
} from '../src/services/catalog';

export function createGuide(modelId, fuelType, { year = null, language = 'en' } = {}) {
  const vehicle = { model: findModel(modelId), fuelType, year };
  return createVehicleGuide(getGuidance(language), getManuals(), vehicle);
}

/** Returns a guide for every model and fuel type, and for each fuel type with no model. */
export function createAllGuides(language = 'en') {
  const unlistedModel = { id: null, fuelTypes: ['petrol', 'diesel', 'ev'] };
  return [...getVehicleCatalog().models, unlistedModel].flatMap(({ id, fuelTypes }) =>
    fuelTypes.map((fuelType) => createGuide(id, fuelType, { language })),
  );
}

export function getIconIds(guide) {
  return guide.icons.map(({ id }) => id);
}

export function getWarning(guide, iconId) {
  return resolveWarning(
    guide,
    guide.icons.find(({ id }) => id === iconId),
  );
}

/** Returns the names and keywords of the lamp that has the state `iconId`. */
export function getSearchableText(iconId) {
  const { names, keywords } = getSearchData().documents.find(
    ({ stateKeywords }) => iconId in stateKeywords,
  );
  return [...names, ...keywords].join(' ');
}
