import type { Artwork } from '../../../src/types/artwork';
import { CENTER } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { bodySymbols } from './body';
import { brakeSymbols } from './brakes';
import { chassisSymbols } from './chassis';
import { cngSymbols } from './cng';
import { dieselSymbols } from './diesel';
import { driveModeSymbols } from './driveModes';
import { driverAssistanceSymbols } from './driverAssistance';
import { drivetrainSymbols } from './drivetrain';
import { electricSymbols } from './electric';
import { emergencySymbols } from './emergencies';
import { engineSymbols } from './engine';
import { fuelSymbols } from './fuel';
import { generalSymbols } from './general';
import { hybridSymbols } from './hybrid';
import { lightingSymbols } from './lighting';
import { restraintSymbols } from './restraints';
import { securitySymbols } from './security';
import { speedSymbols } from './speed';
import { steeringSymbols } from './steering';
import { visibilitySymbols } from './visibility';

const drawings: Record<string, Artwork> = {
  ...engineSymbols,
  ...generalSymbols,
  ...fuelSymbols,
  ...brakeSymbols,
  ...restraintSymbols,
  ...bodySymbols,
  ...steeringSymbols,
  ...chassisSymbols,
  ...drivetrainSymbols,
  ...securitySymbols,
  ...visibilitySymbols,
  ...lightingSymbols,
  ...speedSymbols,
  ...driverAssistanceSymbols,
  ...driveModeSymbols,
  ...dieselSymbols,
  ...cngSymbols,
  ...hybridSymbols,
  ...electricSymbols,
  ...emergencySymbols,
};

/** Every drawing, with its bounding box centered in the view box. */
export const symbols: Record<string, Artwork> = Object.fromEntries(
  Object.entries(drawings).map(([id, artwork]) => [id, positionArtwork(artwork, CENTER)]),
);
