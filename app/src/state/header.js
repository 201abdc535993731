import { checkValues } from '../rules/entities/checkValues';
import { HEADER_SETTING, saveHeader as save } from '../services/planner/header';
import { pickLogo } from '../services/platform/logo';
import { action } from './core/queries';
import { useSetting } from './core/settings';

/** Undefined while loading, and null when none was saved. */
export const useHeader = () => useSetting(HEADER_SETTING)[0];

export const saveHeader = action(save);

/** A logo that the header can hold; null on cancel. */
export const chooseLogo = async () => checkValues('header', { logo: await pickLogo() }, { partial: true }).logo;
