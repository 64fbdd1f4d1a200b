import {registerShard} from './registerShard';

registerShard(0);
