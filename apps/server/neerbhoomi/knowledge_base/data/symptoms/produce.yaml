- code: white_ears
  name: {en: white ears, hi: सफेद बालियां, ta: வெண்கதிர்}
  aliases:
    en: [white ear, white heads, white panicles, ears turning white]
    hi: [सफेद बाली, बाली सफेद, बालियां सफेद, बाली सूख]
    hi_latn: [safed bali, bali safed, bali sukh]
    ta: [வெள்ளை கதிர், வெண் கதிர், கதிர் வெள்ளையாக]
    ta_latn: [vellai kathir, venkathir]

- code: empty_grains
  name: {en: empty grains or pods, hi: खाली दाने या फलियां, ta: பதர் அல்லது பொக்குக் காய்}
  aliases:
    en: [empty grains, empty pods, chaffy, not filling, shrivelled]
    hi: [दाना नहीं, दाने नहीं, दाना पतला, खाली दाने, फली खाली]
    hi_latn: [dana nahi, dane nahi, dana patla, fali khali]
    ta: [பதர், பதராக, பொக்கு, மணி பிடிக்கவில்லை]
    ta_latn: [pathar, pokku, mani pidikkala]

- code: discoloured_grain
  name: {en: discoloured grain, hi: बदरंग दाने, ta: நிறம் மாறிய மணிகள்}
  aliases:
    en: [black grains, grains turning black, brown grains, yellow balls, green balls]
    hi: [दाने काले, काले दाने, दाना काला, पीली गांठ]
    hi_latn: [dane kale, kale dane, dana kala]
    ta: [மணி கருப்பாக, மஞ்சள் உருண்டை, நெல்மணி நிறம்]
    ta_latn: [mani karuppa, manjal urundai]

- code: flower_drop
  name: {en: falling flowers, hi: फूल झड़ना, ta: பூ உதிர்தல்}
  aliases:
    en: [flowers falling, flowers are falling, flowers dropping, flowers are dropping, buds falling]
    hi: [फूल झड़, फूल गिर, बौर झड़, बौर गिर, मंजर झड़]
    hi_latn: [phool jhad, phool gir, ful jhad, ful gir, fool gir, bor jhad, baur jhad, baur gir, manjar jhad, manjar gir, phool nahi tik]
    ta: [பூ உதிருது, பூ கொட்டுது, பூக்கள் உதிர்கின்றன, பூ உதிர்கிறது]
    ta_latn: [poo uthiruthu, poo kottuthu]

- code: no_flowering
  name: {en: no flowers or fruit, hi: फूल या फल न आना, ta: பூ அல்லது காய் பிடிக்காமை}
  aliases:
    en: [not flowering, no flowers, no flowering, no fruit, not fruiting, not bearing, no pods]
    hi: [फूल नहीं, फल नहीं, बौर नहीं, फली नहीं]
    hi_latn: [phool nahi, ful nahi, fal nahi, phal nahi, fali nahi]
    ta: [பூக்கவில்லை, பூக்கல, காய்க்கவில்லை, காய் பிடிக்கவில்லை, காய் பிடிக்கல]
    ta_latn: [pookkala, kaaikkala, kai pidikkala]

- code: malformed_flowers
  name: {en: leafy or bunched flowers, hi: पत्ती जैसे या गुच्छेदार फूल, ta: இலை போன்ற அல்லது கொத்தான பூக்கள்}
  aliases:
    en: [deformed flowers, leafy flowers, bunched flowers, leafy ear]
    hi: [फूलों का गुच्छा, बौर में गुच्छा, बाली में पत्ती]
    hi_latn: [phool ka guccha, baur me guccha]
    ta: [பூ இலையாக, பூங்கொத்து உருமாறி]
    ta_latn: [poo ilaiya]

- code: fruit_drop
  name: {en: falling fruit, hi: फल गिरना, ta: காய் உதிர்தல்}
  aliases:
    en: [fruits falling, fruit falling, fruits are falling, fruits dropping, bolls falling, nuts falling]
    hi: [फल गिर, फल झड़, टिंडे गिर, टिकोले गिर]
    hi_latn: [fal gir, phal gir, fal jhad, phal jhad, tinde gir, batiya sukh, batiya gir]
    ta: [காய் உதிருது, காய் கொட்டுது, பிஞ்சு கொட்டுது, பிஞ்சு உதிருது, குரும்பை கொட்டுது]
    ta_latn: [kai kottuthu, pinju kottuthu, pinju uthiruthu, kurumbai kottuthu]

- code: fruit_holes
  name: {en: holes in fruit or pods, hi: फल या फली में छेद, ta: காயில் துளைகள்}
  aliases:
    en: [holes in fruit, holes in fruits, holes in the fruit, holes in pods, holes in the pods, holes in bolls, worms inside, worm inside, maggots]
    hi: [फल में छेद, फलों में छेद, फली में छेद, फलियों में छेद, फल में कीड़े, फल में कीड़ा, टिंडे में छेद]
    hi_latn: [fal me ched, phal me ched, fali me ched, fal me keeda, phal me keede]
    ta: [காயில் ஓட்டை, காயில் துளை, காயில் புழு, பழத்தில் புழு, சொத்தை]
    ta_latn: [kaayil ottai, kaila ottai, kaila puzhu, sothai]

- code: fruit_rot
  name: {en: rotting fruit or tubers, hi: सड़ते फल या कंद, ta: அழுகும் காய் அல்லது கிழங்கு}
  aliases:
    en: [rotting, rotten, fruits rotting, fruit rotting, bulbs rotting, tubers rotting]
    hi: [फल सड़, फल गल, कंद सड़, सड़ रहे, सड़ रहा, सड़ रही]
    hi_latn: [fal sad, phal sad, kand sad, sad rahe, sad raha]
    ta: [காய் அழுகி, பழம் அழுகி, கிழங்கு அழுகி, அழுகுது, அழுகுகிறது]
    ta_latn: [kai azhugi, pazham azhugi, aluguthu, azhuguthu]

- code: fruit_spots
  name: {en: marks on fruit or tubers, hi: फल या कंद पर दाग, ta: காய் அல்லது கிழங்கில் தழும்புகள்}
  aliases:
    en: [spots on fruit, spots on fruits, spots on the fruit, spots on pods, spots on tubers, rough skin]
    hi: [फल पर दाग, फलों पर धब्बे, फल पर धब्बे, फली पर धब्बे]
    hi_latn: [fal par daag, phal par dhabbe]
    ta: [காயில் புள்ளி, பழத்தில் புள்ளி, காயில் சொறி]
    ta_latn: [kaayil pulli, kaila pulli, kaila sori]

- code: fruit_cracking
  name: {en: splitting fruit, hi: फटते फल, ta: வெடிக்கும் காய்கள்}
  aliases:
    en: [cracking, cracked, splitting, cracks on fruit]
    hi: [फल फट, फट रहे, फट रहा, कंद फट]
    hi_latn: [fal fat, phal phat, fat rahe, phat rahe]
    ta: [காய் வெடிக்குது, பழம் வெடிக்குது, வெடிக்கிறது, வெடித்து]
    ta_latn: [vedikkuthu, vedichu]

- code: small_fruit
  name: {en: small or misshapen fruit, hi: छोटे या टेढ़े फल, ta: சிறுத்த அல்லது கோணலான காய்கள்}
  aliases:
    en: [small fruit, small fruits, deformed fruit, misshapen, small nuts]
    hi: [फल छोटे, फल छोटा, फल टेढ़े]
    hi_latn: [fal chote, phal chota, fal tedhe]
    ta: [காய் சிறுத்து, காய் சிறியதாக, காய் கோணலாக]
    ta_latn: [kai siruthu, kai chinnatha]
