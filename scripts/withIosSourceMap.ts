import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

interface XcodeProject {
  addBuildProperty(name: string, value: string, configurationName: string): void;
}

/** Without a source map to write, Xcode leaves the debug information in the Hermes bytecode. */
export const withIosSourceMap: ConfigPlugin = config =>
  withXcodeProject(config, projectConfig => {
    const project = projectConfig.modResults as XcodeProject;
    project.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release'
    );
    return projectConfig;
  });
