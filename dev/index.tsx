import { registerApp } from '../src/registerApp';
import { createLocationStandIn, createPlaceSearchStandIn } from '../test/standIns';

registerApp({ placeSearch: createPlaceSearchStandIn(), location: createLocationStandIn() });
