import { serveProductionSite } from '../../../dev/scripts/productionSite';

void serveProductionSite();
