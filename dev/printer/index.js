import {startPrintServer} from './startPrintServer.js';

await startPrintServer();
