const { withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB, which a few months of routes would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (project) => {
    const key = 'AsyncStorage_db_size_in_MB';
    project.modResults = [
      ...project.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: String(megabytes) },
    ];
    return project;
  });
