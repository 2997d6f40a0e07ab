// No role implies another. Any member may report a fault, since a stop-use fault is never held back.
const ROLE_FOR_ACTION = {
  inspect: 'inspector',
  correct: 'repairer',
  approve: 'approver',
  administer: 'admin',
};

export const can = (member, action) => member.roles.includes(ROLE_FOR_ACTION[action]);

export const roleFor = (action) => ROLE_FOR_ACTION[action];

export const holdsSite = (member, siteId) => member.site_ids.includes(siteId);

export const isOwnInspection = (member, inspection) => inspection.inspector_id === member.user_id;
