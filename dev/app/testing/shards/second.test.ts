import {registerShard} from './registerShard';

registerShard(1);
