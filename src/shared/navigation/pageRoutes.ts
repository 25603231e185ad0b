export type PageRoutes = {
  PageViewer: {memberId: string; recordId: string; pageIndex?: number};
};
