import { registerApp } from '../src/registerApp';
import { createLocationStub, createPlaceSearchStub } from '../test/stubs';

registerApp({ placeSearch: createPlaceSearchStub(), location: createLocationStub() });
