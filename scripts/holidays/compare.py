"""Lists the weekdays of 2026 to 2035 on which the planner's holidays differ from those of the Python package `holidays`.

Usage: python scripts/holidays/compare.py [region ...]     With no region, every country.
"""
import collections
import datetime
import json
import pathlib
import subprocess
import sys

import holidays

YEARS = range(2026, 2036)
# The Python package's name for a region, where it is not the end of ours.
SUBDIVISIONS = {"FR-67": "6AE", "FR-68": "6AE"}
DUMP = """
import { toDate } from './days.js';
import { holidaysOf, REGION_CODES } from './holidays.js';
const dates = (code) => Object.fromEntries([...holidaysOf(code).names, ...holidaysOf(code).doubtful].map(([day, name]) => [toDate(day), name]));
console.log(JSON.stringify(Object.fromEntries(REGION_CODES.map((code) => [code, dates(code)]))));
"""


def weekdays(named):
    days = {datetime.date.fromisoformat(str(day)): name for day, name in named.items()}
    return {day: name for day, name in days.items() if day.year in YEARS and day.weekday() < 5}


def only_in(one, other):
    counts = collections.Counter(name for day, name in one.items() if day not in other)
    return ", ".join(f"{name} ({count})" for name, count in counts.items()) or "none"


def kind_of_difference(ours, theirs):
    """The gravest way in which two lists differ."""
    names = [name for one, other in ((ours, theirs), (theirs, ours)) for day, name in one.items() if day not in other]
    if not names:
        return "agree"
    if all("observed" in name for name in names):
        return "days in lieu"
    return "lunar estimates" if any("estimated" in name for name in theirs.values()) else "other lists"


folder = pathlib.Path(__file__).parents[2] / "app/src/rules/counting"
table = json.loads(subprocess.check_output(["node", "--input-type=module", "-e", DUMP], cwd=folder))
tally = collections.Counter()
for code in sys.argv[1:] or [code for code in table if "-" not in code]:
    country, _, subdivision = code.partition("-")
    try:
        second = holidays.country_holidays(country, subdiv=SUBDIVISIONS.get(code, subdivision or None), years=YEARS, language="en_US")
    except NotImplementedError:
        tally["not in the second source"] += 1
        continue
    ours, theirs = weekdays(table[code]), weekdays(second)
    kind = kind_of_difference(ours, theirs)
    tally[kind] += 1
    if ours.keys() != theirs.keys():
        print(f"{code}  {kind}  |  only here: {only_in(ours, theirs)}  |  only there: {only_in(theirs, ours)}")
print(dict(tally))
