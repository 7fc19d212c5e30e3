import { notices } from '../../assets/generated/licenses.json';
import { findShippedPackages } from './findShippedPackages';

const EXPORT_TIMEOUT_MS = 600_000;

test(
  'every shipped package has a license notice (npm run licenses:update adds new ones)',
  () => {
    const licensedPackages = notices.flatMap(({ packageNames }) => packageNames);
    const shippedPackages = findShippedPackages();
    // One package that is only bundled, and one that is only autolinked.
    expect(shippedPackages).toEqual(expect.arrayContaining(['scheduler', 'expo-file-system']));
    expect(shippedPackages.filter((name) => !licensedPackages.includes(name))).toEqual([]);
  },
  EXPORT_TIMEOUT_MS,
);
