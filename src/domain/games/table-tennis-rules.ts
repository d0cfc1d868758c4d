export const TABLE_TENNIS_RULES = `
## Scoring

Every rally is worth a point, whoever served. A game goes to **11** and must be won by two.

## The target in this app

The first score to reach the target wins: the app never applies win-by-two by itself. If you want it, raise the target. At **10–10** tap **Deuce: play to 12**, and again at each tie after that. If 11–10 has already been called, tap **Play on to 12**.

## Who serves

- Toss for it. The winner picks serve, receive or an end, and the loser gets the choice that is left.
- Each player serves **two points** in a row. From 10–10 the serve changes after **every point**.
- Whoever received first in a game serves first in the next.
- If the wrong player served, the points stand. Carry on with whoever should be serving at that score.

## A legal serve

Start with the ball on your open palm, behind the end line and above the table. Throw it up at least 16 cm without spin and hit it as it falls, in the receiver's sight. It bounces on your half, then theirs. In singles it need not go diagonally.

## Lets

A serve that clips the net and is otherwise good is played again, however often it happens. If it clips the net and misses the table, the server loses the point. It is also a let if the receiver wasn't ready and made no attempt, or if something outside the game disturbs the rally. A net touch later in a rally is no let: play on.

## Edge or side?

The **top edge** is in. The **vertical side** below it is out. A ball that kicks upwards almost certainly hit the edge.

## Volleys

Let the ball bounce. Touch it first while it is above the table or heading for it, and you lose the point. If it has already passed your end line, it is out and the point is yours, even if you catch it.

## Hand on the table

During a rally you lose the point if your **free hand** touches the playing surface, if you move the table, or if you touch the net. Leaning on the table with anything else is allowed as long as it stays still. Your bat hand, below the wrist, counts as part of the bat.

## Best of 3, 5 or 7

Choose it in Setup. Each game is saved separately, and the board shows games won. Change ends after every game, and in the last possible game as soon as someone has 5. To correct the server, use the board's menu.

## The 21-point game

This was the official game until 2001. Set the target to 21 and the serve changes every **five points**, then every point from 20–20. In the last possible game, change ends at 10.

## House rules

None of these is official, so agree on them first: a 7–0 shutout, "the loser serves at game point", and "you can't lose on your own serve".

Everything else here follows the ITTF's Laws of Table Tennis.
`;
