export interface LicensedWork {
  name: string;
  /** An SPDX expression. */
  licenseId: string;
  /** The copyright lines of the work's license file; empty when it has none. */
  copyright: string;
  /** Into `LicenseCatalog.texts`, which most works share. */
  textIndex: number;
}

export interface LicenseCatalog {
  fonts: LicensedWork[];
  packages: LicensedWork[];
  texts: string[];
}
