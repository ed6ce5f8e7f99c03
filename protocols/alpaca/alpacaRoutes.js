import { DEVICE_NAME } from '../device'
import { BadRequestError } from './alpacaErrors'
import { GET_MEMBERS } from './alpacaGetMembers'
import { PUT_MEMBERS } from './alpacaPutMembers'

export const DEVICE_PATH = '/api/v1/telescope/0/'
export const SETUP_PATHS = ['/setup', '/setup/v1/telescope/0/setup']
export const SETUP_PAGE =
  `<!doctype html><html lang="en"><title>${DEVICE_NAME}</title>` +
  '<body style="background:#000;color:#f00;font-family:sans-serif">' +
  `<h1>${DEVICE_NAME}</h1><p>This telescope is set up in the app, under Setup.</p></body></html>`

const DEVICE_MEMBERS = { GET: GET_MEMBERS, PUT: PUT_MEMBERS }

const MANAGEMENT_MEMBERS = new Map(
  Object.entries({
    '/management/apiversions': { run: () => [1] },
    '/management/v1/description': {
      run: ({ telescope }) => ({
        ServerName: DEVICE_NAME,
        Manufacturer: DEVICE_NAME,
        ManufacturerVersion: telescope.version,
        Location: 'At the telescope',
      }),
    },
    '/management/v1/configureddevices': {
      run: ({ telescope }) => [
        {
          DeviceName: DEVICE_NAME,
          DeviceType: 'Telescope',
          DeviceNumber: 0,
          UniqueID: telescope.getUniqueId(),
        },
      ],
    },
  })
)

/** Returns the member that answers `method` on `path`, or throws BadRequestError. */
export function resolveMember(method, path) {
  // Early versions of Cartes du Ciel capitalize the member name.
  const member = path.startsWith(DEVICE_PATH)
    ? DEVICE_MEMBERS[method]?.get(path.slice(DEVICE_PATH.length).toLowerCase())
    : method === 'GET' && MANAGEMENT_MEMBERS.get(path)
  if (!member) throw new BadRequestError(`${method} is not supported on this path`)
  return member
}
