import { t } from '@lingui/core/macro';
import { blocked } from '../../rules/refusal';

let askingToKeep;

/** Refuses where this browser cannot hold a planner, and otherwise asks it never to evict this one. */
export const claimStorage = async () => {
  if (!window.isSecureContext) {
    throw blocked(
      () => t`This address is not secure`,
      () => t`A browser keeps the planner only at an https address, or at localhost. Open it at one of those.`
    );
  }
  if (!navigator.storage?.getDirectory || !navigator.locks) {
    throw blocked(
      () => t`This browser cannot keep the planner`,
      () => t`It lacks the storage that the planner needs. Update it, or use another browser.`
    );
  }
  try {
    localStorage.key(0);
    await navigator.storage.getDirectory();
  } catch {
    throw blocked(
      () => t`This browser blocks the planner’s storage`,
      () => t`Allow cookies and site data for this address, or leave private browsing.`
    );
  }
  askingToKeep = navigator.storage.persist();
};

export const mayBeEvicted = async () => !(await askingToKeep) && !(await navigator.storage.persisted());
