/* eslint-disable @typescript-eslint/no-require-imports -- an import would load every file at start-up */
import { moduleSchema, type Module } from '@/domain/module'

let modules: Module[] | undefined

/** In the order shown. The files are read and checked on first use. */
export const bundledModules = () =>
  (modules ??= moduleSchema
    .array()
    .parse([
      require('../../assets/modules/breathwork.json'),
      require('../../assets/modules/mantra.json'),
      require('../../assets/modules/yoga-flows.json'),
      require('../../assets/modules/focus.json'),
      require('../../assets/modules/hiit.json'),
      require('../../assets/modules/vocal-exercises.json'),
      require('../../assets/modules/therapy-protocols.json'),
      require('../../assets/modules/sleep.json'),
      require('../../assets/modules/fitness.json'),
    ]))
