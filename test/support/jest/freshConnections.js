import { Agent, setGlobalDispatcher } from 'undici';

// While a worker compiles the app it cannot see the server close an idle connection, and would then reuse it.
setGlobalDispatcher(new Agent({ pipelining: 0 }));
