- code: wilting
  name: {en: wilting plants, hi: मुरझाते पौधे, ta: வாடும் செடிகள்}
  aliases:
    en: [wilting, wilted, drooping, withering]
    hi: [मुरझा, मुरझाना, मुरझाने, कुम्हला]
    hi_latn: [murjha, murjhana, murjha rahe, murjha rahi]
    ta: [வாடுது, வாடி, வாடுகிறது, வாடுகின்றன]
    ta_latn: [vaaduthu, vaduthu, vaadi]

- code: plant_death
  name: {en: plants drying and dying, hi: पौधे सूखकर मरना, ta: செடிகள் காய்ந்து சாதல்}
  aliases:
    en: [dying, drying, drying up, plants drying, dead plants, dried up]
    hi: [पौधे सूख, पौधा सूख, फसल सूख, मर रहे, सूख रहे, सूख रही, सूख रहा]
    hi_latn: [paudhe sukh, podhe sukh, fasal sukh, sukh raha, sukh rahi, sukh rahe, mar rahe]
    ta: [செடி காயுது, காய்ந்து, காயுது, பட்டுப்போகுது, செத்து, காய்கிறது]
    ta_latn: [chedi kayuthu, kayuthu, kaanju, sethu pochu]

- code: dead_patches
  parent_code: plant_death
  name: {en: round dry patches in the field, hi: खेत में गोल सूखे घेरे, ta: வயலில் வட்டமாகக் காய்ந்த திட்டுகள்}
  aliases:
    en: [in patches, circular patches, drying in circles, burnt patches]
    hi: [गोल घेरे, घेरे में, जगह जगह सूख, टुकड़ों में]
    hi_latn: [gol ghere, ghere me, jagah jagah sukh]
    ta: [திட்டு திட்டாக, வட்ட வட்டமாக, திட்டுத்திட்டாக]
    ta_latn: [thittu thitta, vatta vattama]

- code: dead_heart
  parent_code: plant_death
  name: {en: dead central shoot, hi: बीच की गोभ सूखना, ta: நடுக்குருத்து காய்தல்}
  aliases:
    en: [dead heart, dead hearts, central shoot, shoots drooping, shoot drying]
    hi: [गोभ सूख, बीच की पत्ती सूख, कोंपल सूख, डेड हार्ट]
    hi_latn: [gobh sukh, beech ki patti sukh, kopal sukh]
    ta: [குருத்து காய்ந்து, குருத்து காயுது, நடுக்குருத்து, குருத்து வாடி]
    ta_latn: [kuruthu kayuthu, kuruthu kaanju, nadu kuruthu]

- code: stunting
  name: {en: stunted growth, hi: रुकी हुई बढ़वार, ta: வளர்ச்சி குன்றுதல்}
  aliases:
    en: [stunted, stunting, not growing, poor growth, slow growth, weak plants, growth stopped]
    hi: [बढ़ नहीं, नहीं बढ़, बढ़वार रुक, बढ़वार कम, बौने, कमजोर, ग्रोथ नहीं]
    hi_latn: [badh nahi, nahi badh, badhwar ruk, growth nahi, kamjor, kamzor, badwar ruk, growth ruk]
    ta: [வளரவில்லை, வளரல, வளர்ச்சி இல்லை, வளர்ச்சி குறைவு, குட்டையாக]
    ta_latn: [valarala, valarchi illai, valarchi illa, kuttaiya]

- code: few_tillers
  parent_code: stunting
  name: {en: few tillers, hi: कम कल्ले, ta: குறைந்த தூர்கள்}
  aliases:
    en: [poor tillering, less tillers, no tillers, less tillering]
    hi: [कल्ले कम, कल्ले नहीं, फुटाव कम, फुटाव नहीं]
    hi_latn: [kalle kam, kalle nahi, futav kam, futav nahi]
    ta: [தூர் கட்டவில்லை, தூர் கட்டல, தூர் குறைவு]
    ta_latn: [thoor kattala, thoor kammi]

- code: stem_holes
  name: {en: holes in the stem, hi: तने में छेद, ta: தண்டில் துளைகள்}
  aliases:
    en: [holes in stem, holes in the trunk, hollow stem, bored stem, sawdust]
    hi: [तना खोखला, तने में कीड़ा, बुरादा]
    hi_latn: [tane me ched, tane mein chhed, tana khokhla, tane me keeda]
    ta: [தண்டில் ஓட்டை, தண்டில் துளை, மரத்தில் ஓட்டை, தண்டில் புழு]
    ta_latn: [thandil ottai, thandula ottai, marathil ottai]

- code: stem_rot
  name: {en: rotting stem, hi: सड़ता तना, ta: அழுகும் தண்டு}
  aliases:
    en: [stem rotting, stem is rotting, rotting at the base, black stem]
    hi: [तना सड़, तना गल, तना काला, नीचे से गल]
    hi_latn: [tana sad, tana gal, niche se gal, paudha gal]
    ta: [தண்டு அழுகி, தண்டு அழுகுது, அடி அழுகி]
    ta_latn: [thandu azhugi, thandu aluguthu]

- code: red_pith
  name: {en: red inside the stem, hi: तना अंदर से लाल, ta: தண்டின் உள்ளே சிவப்பு}
  aliases:
    en: [red inside, red from inside, sour smell]
    hi: [अंदर से लाल, अंदर लाल]
    hi_latn: [andar se lal, andar lal]
    ta: [உள்ளே சிவப்பு, உள்ளே சிவப்பாக]
    ta_latn: [ulle sivappu, ulla sivappa]

- code: gum_oozing
  name: {en: gum or sap oozing, hi: गोंद या रस निकलना, ta: பிசின் அல்லது சாறு வடிதல்}
  aliases:
    en: [oozing, gum, bleeding, bark cracking]
    hi: [गोंद, रस निकल, छाल फट]
    hi_latn: [gond, ras nikal, chhal fat]
    ta: [பிசின், சாறு வடியுது, திரவம் வடிகிறது]
    ta_latn: [pisin, saaru vadiyuthu]

- code: twig_dieback
  name: {en: twigs drying from the tip, hi: टहनियां ऊपर से सूखना, ta: கிளைகள் நுனியிலிருந்து காய்தல்}
  aliases:
    en: [twigs drying, branches drying, branches are drying, dry branches]
    hi: [टहनी सूख, टहनियां सूख, डाली सूख, डालियां सूख]
    hi_latn: [tahni sukh, tehni sukh, dali sukh]
    ta: [கிளை காயுது, கிளைகள் காய்ந்து]
    ta_latn: [kilai kayuthu, kilai kaanju]

- code: root_rot
  name: {en: rotting roots, hi: सड़ती जड़ें, ta: அழுகும் வேர்கள்}
  aliases:
    en: [roots rotting, roots are rotting, black roots, rotten roots]
    hi: [जड़ सड़, जड़ें सड़, जड़ गल, जड़ें काली]
    hi_latn: [jad sad, jad gal, jade kali, jad kali]
    ta: [வேர் அழுகி, வேர் அழுகுது, வேர் கருப்பாக]
    ta_latn: [ver azhugi, ver aluguthu]

- code: root_knots
  name: {en: knots on roots, hi: जड़ों में गांठें, ta: வேரில் முடிச்சுகள்}
  aliases:
    en: [galls on roots, swollen roots, root galls, knots]
    hi: [जड़ में गांठ, जड़ों में गांठ]
    hi_latn: [jad me ganth, jado me ganth]
    ta: [வேரில் முடிச்சு, வேர் வீக்கம்]
    ta_latn: [veril mudichu, verla mudichu]

- code: roots_eaten
  name: {en: eaten roots, hi: कटी हुई जड़ें, ta: தின்னப்பட்ட வேர்கள்}
  aliases:
    en: [roots eaten, eating roots, eating the roots, roots cut, pull out easily]
    hi: [जड़ काट, जड़ खा, जड़ें कटी, जड़ में कीड़ा]
    hi_latn: [jad kat, jad kha, jad me keeda]
    ta: [வேரை கடித்து, வேரை தின்னுது, வேரில் புழு]
    ta_latn: [verai thinnuthu, verla puzhu]

- code: seedling_death
  name: {en: seedlings collapsing, hi: पौध गलकर गिरना, ta: நாற்று மடிதல்}
  aliases:
    en: [seedlings dying, seedlings are dying, seedlings falling, nursery dying]
    hi: [पौध गल, पौध मर, नर्सरी गल, छोटे पौधे मर]
    hi_latn: [paudh gal, paudh mar, nursery gal]
    ta: [நாற்று சாகுது, நாற்று அழுகி, நாற்று காயுது]
    ta_latn: [naatru saguthu, nathu azhugi]

- code: poor_germination
  name: {en: poor germination, hi: कम जमाव, ta: முளைப்புக் குறைவு}
  aliases:
    en: [not germinating, did not germinate, not sprouting, low germination]
    hi: [जमाव नहीं, अंकुरण नहीं, अंकुरण कम, उगा नहीं, नहीं उगा]
    hi_latn: [jamav nahi, jamav kam, ankuran nahi, uga nahi]
    ta: [முளைக்கவில்லை, முளைக்கல]
    ta_latn: [mulaikkala, mulaikala]

- code: lodging
  name: {en: crop falling over, hi: फसल गिरना, ta: பயிர் சாய்தல்}
  aliases:
    en: [falling over, fallen flat, crop fell, lodged]
    hi: [फसल गिर, फसल लेट, पौधे गिर]
    hi_latn: [fasal gir, fasal let]
    ta: [சாய்ந்து, பயிர் சாயுது]
    ta_latn: [sainthu, saanju]

- code: cut_plants
  name: {en: plants cut at the base, hi: नीचे से कटे पौधे, ta: அடியில் வெட்டப்பட்ட செடிகள்}
  aliases:
    en: [plants cut, cutting plants, cutting the plants, tillers cut, burrows]
    hi: [पौधे काट, पौधे कट, तना काट]
    hi_latn: [paudhe kat, podhe kat, tana kat]
    ta: [செடியை வெட்டி, தூரை வெட்டி, வளைகள்]
    ta_latn: [chediya vetti, thoorai vetti]

- code: insects
  name: {en: insects on the plant, hi: पौधे पर कीड़े, ta: செடியில் பூச்சிகள்}
  aliases:
    en: [small insects, tiny insects, bugs]
    hi: [छोटे कीड़े, छोटे छोटे कीड़े, बारीक कीड़े]
    hi_latn: [chote keede, chhote kide, barik keede]
    ta: [சிறு பூச்சி, சின்ன பூச்சி, சிறிய பூச்சிகள்]
    ta_latn: [chinna poochi, siru poochi]

- code: white_insects
  parent_code: insects
  name: {en: white insects, hi: सफेद कीड़े, ta: வெள்ளைப் பூச்சிகள்}
  aliases:
    en: [white insect, white bugs, cottony insects]
    hi: [सफेद कीड़ा, सफेद कीट, रुई जैसे कीड़े]
    hi_latn: [safed keede, safed keeda, safed kida]
    ta: [வெள்ளை பூச்சி, பஞ்சு போன்ற பூச்சி]
    ta_latn: [vellai poochi, vella poochi]

- code: green_insects
  parent_code: insects
  name: {en: green insects, hi: हरे कीड़े, ta: பச்சைப் பூச்சிகள்}
  aliases:
    en: [green insect, green bugs]
    hi: [हरा कीड़ा, हरे कीट]
    hi_latn: [hare keede, hara keeda, hara kida]
    ta: [பச்சை பூச்சி]
    ta_latn: [pachai poochi, pacha poochi]

- code: dark_insects
  parent_code: insects
  name: {en: black or brown insects, hi: काले या भूरे कीड़े, ta: கருப்பு அல்லது பழுப்புப் பூச்சிகள்}
  aliases:
    en: [black insects, black insect, brown insects]
    hi: [काले कीड़े, काला कीड़ा, भूरे कीड़े]
    hi_latn: [kale keede, kala keeda, bhure keede]
    ta: [கருப்பு பூச்சி, பழுப்பு பூச்சி]
    ta_latn: [karuppu poochi, paluppu poochi]

- code: hairy_larvae
  name: {en: hairy larvae, hi: बालों वाली इल्लियां, ta: முடியுள்ள புழுக்கள்}
  aliases:
    en: [hairy, hairy worms, furry worms]
    hi: [बाल वाली इल्ली, बालों वाले कीड़े, रोएंदार]
    hi_latn: [bal wali illi, balo wale keede]
    ta: [முடி உள்ள புழு, ரோமப் புழு]
    ta_latn: [mudi ulla puzhu]
