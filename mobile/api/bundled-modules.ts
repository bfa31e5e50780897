/* eslint-disable @typescript-eslint/no-require-imports -- an import would load every file at start-up */
import { moduleSchema, type Module } from '@/domain/module'

let modules: Module[] | undefined

/** In the order shown. The files are read and checked on first use. */
export const bundledModules = () =>
  (modules ??= moduleSchema.array().parse([require('../../assets/modules/breathwork.json')]))
