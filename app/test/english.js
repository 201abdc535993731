// Outside a production build each message brings its English along, so tests and scripts need no catalogue.
import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import memoize from 'lodash/memoize';

i18n.setMessagesCompiler(memoize(compileMessage)).loadAndActivate({ locale: 'en', messages: {} });
