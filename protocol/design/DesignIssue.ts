export interface DesignIssue {
  /** Where in the design, such as `controls[3].expression`. */
  path: string;
  message: string;
}
