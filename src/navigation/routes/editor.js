// This area's stack screens, by route name.
export const editorRoutes = {};
