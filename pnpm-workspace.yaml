nodeLinker: hoisted
# Lets `start` and `test` run in a fresh clone.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
  - '@parcel/watcher'
