export const DARTS_RULES = `
## Legs and 501

A match is made of **legs**. In each, both players start on **501** and take turns at a **visit** of three darts, subtracting what they hit. The first to reach exactly 0 wins the leg; the other player gets no extra visit to catch up.

The thin outer ring doubles a number and the thin inner ring trebles it, so the best visit is 180.

## The target in this app

The target is the number of legs to win. First to 3 is the same as best of 5.

- **Count legs:** do the sums yourselves, and tap +1 for whoever wins a leg.
- **501** or **301:** type each visit's total, and the app subtracts, calls busts and suggests a finish. S, D and T mean single, double and treble. Undo takes back a whole visit.

## Double out

The dart that takes you to 0 must be a **double**. You don't need a double to start. **Straight out**, where any dart can finish, is a house rule that you can choose in Setup.

## The bull

The outer bull is **25**. The inner bull is **50** and counts as double 25, so it can finish a leg.

## Bust

You are bust if you go below 0. Under double out you are also bust if you leave 1, or reach 0 without a double. Your visit ends there, and your score returns to what it was **before the visit**, not before the last dart.

Nothing above 170 can be finished in one visit, and neither can 169, 168, 166, 165, 163, 162 or 159.

## Bounce-outs

A dart scores only if its point is still touching the board when you go to take it out. One that bounces out, drops out or sticks in another dart scores nothing and is not thrown again. Agree the total before pulling the darts.

## Who starts

Throw one dart each: nearest the bull starts. If both are in the 25, or both in the 50, throw again. After that the start alternates by leg, whoever won. "Loser starts" is a house rule: to play it, change the thrower in the board's menu before the leg's first visit.

## Distances

The centre of the bull is **1.73 m** (5 ft 8 in) above the floor. The throwing line is **2.37 m** (7 ft 9¼ in) from the face of the board, measured along the floor. You may lean over the line, but not step over it.

## Averages

The average is points per three darts. A bust counts as three darts for no points. The first-nine average covers your first three visits of each leg. 100+ counts visits of 100 to 139, and 140+ those of 140 to 179.

Apart from the house rules, this follows the World Darts Federation's rules for steel-tip darts.
`;
