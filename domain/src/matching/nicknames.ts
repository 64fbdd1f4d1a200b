/**
 * Each entry is a formal given name followed by its nicknames. A nickname that is as often a name of its own (Jack,
 * Liam, Lisa, Harry) is left out, because it would match a relative.
 */
const NICKNAME_ENTRIES = `
  abigail abby abbie, abraham abe, albert al bert, alejandro alex, alexander alex xander sasha,
  alexandra alex lexi sasha, alexis lexi, alfred al alfie fred, allison allie ally, amanda mandy, andrew andy drew,
  angela angie, anne annie, anthony tony, antonio tony, arthur art, barbara barb, beatrice bea, benjamin ben benny benji,
  bernard bernie, bradley brad, calvin cal, cameron cam, caroline carrie, cassandra cassie cass,
  catherine cathy cat kate katie, charles charlie chuck, charlotte charlie lottie, christian chris,
  christina chris tina chrissy, christine chris chrissy, christopher chris topher, clifford cliff, cynthia cindy,
  daniel dan danny, daniela dani, danielle dani, david dave davey, deborah deb debbie, debra deb debbie, dennis denny,
  dominic dom, donald don donnie, dorothy dot dottie, douglas doug, eduardo eddie lalo, edward ed eddie eddy ted ned,
  edwin ed eddie, eleanor ellie, elizabeth liz lizzie beth betty betsy libby, emmanuel manny, enrique kike, eugene gene,
  frances fran frannie, francis frank fran, francisco paco pancho, franklin frank, frederick fred freddie freddy,
  gabriel gabe, gabriela gabby gaby, gabrielle gabby, geoffrey geoff, gerald gerry jerry, gilbert gil, gregory greg,
  guadalupe lupe, guillermo memo, gwendolyn gwen, harold hal, henry hank, herbert herb, howard howie, ignacio nacho,
  isabel izzy, isabella izzy bella, isabelle izzy, jacob jake, jacqueline jackie, james jim jimmy, janet jan,
  jeffrey jeff, jennifer jen jenn jenny, jerome jerry, jessica jess jessie, jesus chuy, joanna jo, joanne jo,
  john johnny, jonathan jon jonny, jose pepe, joseph joe joey, josephine jo josie, joshua josh, judith judy,
  katherine kathy kate katie kat, kathleen kathy, kathryn kathy kate katie, kenneth ken kenny, kevin kev,
  kimberly kim, kristopher kris, lawrence larry, leonard len lenny, leonardo leo, louis lou, mackenzie kenzie,
  madeline maddie maddy, madison maddie maddy, manuel manny, margaret maggie meg peggy marge, martin marty,
  matthew matt, maximilian max, maxwell max, megan meg, melanie mel, melissa mel missy, michael mike mikey mick,
  mitchell mitch, natalie nat, nathan nate, nathaniel nate nat, nicholas nick nicky, nicolas nick nico,
  nicole nikki nicky, oliver ollie, olivia liv, pamela pam, patricia pat patty trish tricia, patrick pat paddy,
  penelope penny, peter pete, philip phil, phillip phil, rafael rafa, randall randy, raymond ray, rebecca becky becca,
  reginald reggie, richard rich rick ricky richie dick, robert rob robbie bob bobby, roberto beto, rodney rod,
  ronald ron ronnie, russell russ, samantha sam sammy, samuel sam sammy, sandra sandy, sebastian seb, stanley stan,
  stephanie steph, stephen steve, steven steve, stuart stu, susan sue susie, suzanne sue suzy, terrence terry,
  theodore theo ted teddy, theresa terri tess, thomas tom tommy, timothy tim timmy, tobias toby, valerie val,
  veronica ronnie, victor vic, victoria vicky vicki tori, vincent vince vinny, virginia ginny, walter walt, wesley wes,
  william will bill billy willie, zachary zach zack
`;

function indexNicknames(): Map<string, string[]> {
  const variantsByName = new Map<string, string[]>();
  const addVariant = (name: string, variant: string) =>
    variantsByName.set(name, [...(variantsByName.get(name) ?? []), variant]);

  for (const entry of NICKNAME_ENTRIES.split(',')) {
    const [formalName = '', ...nicknames] = entry.trim().split(/\s+/);
    for (const nickname of nicknames) {
      addVariant(formalName, nickname);
      addVariant(nickname, formalName);
    }
  }
  return variantsByName;
}

const VARIANTS_BY_NAME = indexNicknames();

/** Returns the nicknames of a formal name, or the formal names of a nickname. `givenName` is normalized. */
export function getNameVariants(givenName: string): string[] {
  return VARIANTS_BY_NAME.get(givenName) ?? [];
}
