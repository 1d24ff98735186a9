import {bridgeSubstructure} from './bridgeSubstructure.js';
import {bridgeSuperstructure} from './bridgeSuperstructure.js';
import {coastalWorks} from './coastalWorks.js';
import {dams} from './dams.js';
import {drainage} from './drainage.js';
import {earthwork} from './earthwork.js';
import {erosionControl} from './erosionControl.js';
import {farmland} from './farmland.js';
import {foundations} from './foundations.js';
import {groundImprovement} from './groundImprovement.js';
import {masonry} from './masonry.js';
import {pavement} from './pavement.js';
import {reinforcement} from './reinforcement.js';
import {retainingWalls} from './retainingWalls.js';
import {revetments} from './revetments.js';
import {riverWorks} from './riverWorks.js';
import {roadFurniture} from './roadFurniture.js';
import {roadMaintenance} from './roadMaintenance.js';
import {shopFabrication} from './shopFabrication.js';
import {slopeProtection} from './slopeProtection.js';
import {temporaryWorks} from './temporaryWorks.js';
import {tunnels} from './tunnels.js';
import {utilityDucts} from './utilityDucts.js';
import {waterAndSewer} from './waterAndSewer.js';

// The picker lists categories in this order: the most common works first.
export const CATEGORIES = [
  pavement,
  drainage,
  earthwork,
  retainingWalls,
  masonry,
  foundations,
  reinforcement,
  slopeProtection,
  roadFurniture,
  roadMaintenance,
  waterAndSewer,
  utilityDucts,
  temporaryWorks,
  groundImprovement,
  bridgeSubstructure,
  bridgeSuperstructure,
  shopFabrication,
  tunnels,
  revetments,
  riverWorks,
  coastalWorks,
  erosionControl,
  dams,
  farmland,
];
