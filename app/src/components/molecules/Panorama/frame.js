// What runs inside the Panorama's web frame; viewer/build.js bundles it.
import * as blur from '@tours/imaging/blur';
import { startEmbed } from '@tours/viewer/pages/embed';

startEmbed({ blur });
