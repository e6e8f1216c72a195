export const OPEN_ON_PURPOSE = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
  'POST /auth/signup',
];

/** Reads the routes from the router itself, once it has had a request, so that none is left out. */
export function routeFinder() {
  let router;
  return {
    middleware(request, _response, next) {
      router = request.app.router;
      next();
    },
    listRoutes: () =>
      router.stack.flatMap(({ route }) =>
        Object.keys(route?.methods ?? {}).map((method) => ({
          name: `${method.toUpperCase()} ${route.path}`,
          method,
          path: route.path,
        })),
      ),
  };
}
