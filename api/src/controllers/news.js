const { finished } = require('node:stream');
const { Router } = require('express');
const { z } = require('zod');
const { identify } = require('../middleware/authenticate');
const { parse, version } = require('../middleware/input');
const { answer } = require('../middleware/reply');

const newsQuery = z.object({ head: version });

const newsRoutes = ({ db, news, limits }) => {
  /** The account is read once the wait has begun, so that nothing can happen unheard between the two. */
  const waitForNews = async (req, res) => {
    const heard = parse(newsQuery, req.query).head;
    const wait = news.beginWait(req.user, limits.newsWaitMs);
    // Unlike the event 'close', this also tells of a client that left while its token was being looked up.
    finished(res, wait.end);
    for (;;) {
      const woken = wait.next();
      const { epoch, head } = await identify(db, req);
      if (!woken || head !== heard || epoch !== req.user.epoch) return { epoch, head };
      await woken;
    }
  };

  return Router().get('/', answer(waitForNews));
};

module.exports = { newsRoutes };
