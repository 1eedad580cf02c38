export { InMemoryApi } from './inMemoryApi';
export { HttpError, type ApiRequest } from './routeTypes';
export { createInMemoryTransport, type RequestInterceptor } from './transport';
