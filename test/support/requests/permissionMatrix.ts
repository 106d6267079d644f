import type { Outcome } from './sendRequest';

// Every call is aimed at one site. The columns are the callers:
//
//   anon    no token                        all     staff with all four permissions
//   staff   staff with no permission        mgr     the site's manager
//   edit    staff with editCatalog only     admin   the organization's administrator
//   expiry  staff with overrideExpiry only  mgr2    the manager of another site
//   export  staff with exportReports only   admin2  another organization's administrator
//   team    staff with manageTeam only      off     a disabled administrator
//                                           temp    an administrator who must change their password
//
// A route that names no site or row acts on the caller's own, so mgr2 and admin2 may call it.
const MATRIX = `
                               anon staff edit expiry export team all  mgr admin mgr2 admin2 off temp
login                          ok   ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     ok  ok
refreshTokens                  ok   ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     ok  ok
requestPasswordReset           ok   ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     ok  ok
resetPassword                  ok   ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     ok  ok
logout                         401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off ok
changePassword                 401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off ok
getAccount                     401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off ok
updateProfile                  401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off temp
requestDataDeletion            401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off temp
withdrawDeletionRequest        401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off temp

listTeamMembers                401  403   403  403    403    ok   ok   ok  ok    ok   ok     off temp
addTeamMember                  401  403   403  403    403    ok   ok   ok  ok    site site   off temp
updateTeamMember               401  403   403  403    403    ok   ok   ok  ok    404  404    off temp
resetMemberPassword            401  403   403  403    403    ok   ok   ok  ok    404  404    off temp
anonymiseTeamMember            401  403   403  403    403    403  403  403 ok    403  404    off temp
listDeletionRequests           401  403   403  403    403    403  403  403 ok    403  ok     off temp
updateOrganization             401  403   403  403    403    403  403  403 ok    403  ok     off temp
createSite                     401  403   403  403    403    403  403  403 ok    403  site   off temp
updateSite                     401  403   403  403    403    403  403  403 ok    403  site   off temp
listSiteOptions                401  403   403  403    403    403  403  403 ok    403  ok     off temp

pullChanges                    401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
pushMutations                  401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off temp
getBatch                       401  ok    ok   ok     ok     ok   ok   ok  ok    404  404    off temp
getBatchByLabelCode            401  ok    ok   ok     ok     ok   ok   ok  ok    404  404    off temp
getSiteOverview                401  ok    ok   ok     ok     ok   ok   ok  ok    ok   ok     off temp
searchRecall                   401  403   403  403    403    403  403  ok  ok    ok   ok     off temp
listRecords                    401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
getRecord                      401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
uploadPhoto                    401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
getPhoto                       401  ok    ok   ok     ok     ok   ok   ok  ok    404  404    off temp
listPurchaseHistory            401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
getShoppingList                401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp

reviewCatalogImport            401  403   ok   403    403    403  ok   ok  ok    site site   off temp
applyCatalogImport             401  403   ok   403    403    403  ok   ok  ok    site site   off temp
exportCatalog                  401  403   ok   403    403    403  ok   ok  ok    site site   off temp
previewReport                  401  403   403  403    ok     403  ok   ok  ok    site site   off temp
exportReport                   401  403   403  403    ok     403  ok   ok  ok    site site   off temp
exportInspectionPack           401  403   403  403    ok     403  ok   ok  ok    site site   off temp
exportAllergenMatrix           401  403   403  403    ok     403  ok   ok  ok    site site   off temp

item.create                    401  403   ok   403    403    403  ok   ok  ok    site site   off temp
item.update                    401  403   ok   403    403    403  ok   ok  ok    site site   off temp
item.setArchived               401  403   ok   403    403    403  ok   ok  ok    site site   off temp

batch.create                   401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.create/earlierExpiry     401  403   403  ok     403    403  ok   ok  ok    site site   off temp
batch.create/laterExpiry       401  403   403  late   403    403  late ok  ok    site site   off temp
batch.create/customItem        401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.create/saveToCatalog     401  403   403  403    403    403  403  ok  ok    site site   off temp
batch.receive                  401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.receive/shoppingLine     401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.recordPrint              401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.use                      401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.discard                  401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.discard/managersMisprint 401  403   403  403    403    403  403  ok  403   site site   off temp
batch.count                    401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.reprint                  401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
batch.reprint/expired          401  403   403  403    403    403  403  ok  ok    site site   off temp
batch.changeStage              401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
prepRun.save                   401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
prepRun.delete                 401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp

shoppingList.create            401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
shoppingList.rename            401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
shoppingList.setCompleted      401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
shoppingList.delete            401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
shoppingLine.add               401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
shoppingLine.update            401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
shoppingLine.setChecked        401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
shoppingLine.remove            401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp

record.create                  401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
record.correct                 401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
cooling.start                  401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
cooling.addReading             401  ok    ok   ok     ok     ok   ok   ok  ok    site site   off temp
schedule.create                401  403   403  403    403    403  403  ok  ok    site site   off temp
schedule.update                401  403   403  403    403    403  403  ok  ok    site site   off temp
site.updateSettings            401  403   403  403    403    403  403  ok  ok    site site   off temp
site.setClosedDates            401  403   403  403    403    403  403  ok  ok    site site   off temp
`;

const OUTCOME_BY_CELL: Record<string, Outcome> = {
  ok: 'ok',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  site: 'site_forbidden',
  late: 'expiry_too_late',
  off: 'disabled',
  temp: 'password_change_required',
};

const [callerNames = [], ...rows] = MATRIX.trim()
  .split(/\n+/)
  .map((line) => line.trim().split(/ +/));

/** The expected outcome by route or example mutation, then by caller. */
export const PERMISSION_MATRIX = Object.fromEntries(
  rows.map(([name = '', ...cells]) => [
    name,
    Object.fromEntries(
      callerNames.map((caller, index) => [caller, OUTCOME_BY_CELL[cells[index] ?? '']]),
    ),
  ]),
);
