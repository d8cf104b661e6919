# Poisons, and the ways into the body
poison:
  - poison, (pest|insect|herb|weed|fung|rodent)[ia]? (cide|side), weed killer, rat (kill|paste|bait|cake|medicine), ratol, chemical, acid$, kerosene, diesel, phenyl, fumig, [cs][eu]l ph[oa]s, sulfa, tablets?$, pellet, granule, treated (seed|grain|wheat), oleander, datura, organophos, concentrate, mono$, round up, pills?$, sulphur, copper sulph, formalin, dormex, weedy side, para qua[dt], 2 4 d$, jatropha
  - जहर, विष$, बिख, पाइजन, पायजन, कीट नाश, (खरपतवार|नींदा|फफूंद|घास) (नाश|मार), (चूह|कीड़|इल्ली|घास|दीमक)* (मार|वाल), (चूह|कीड़|इल्ली|घास|दीमक|खेत|स्प्रे|फसल|कपास|छिड़क) ~ दवा, से?ल्फ[ाो]स, सल फास, केमिकल, रसायन, तेजाब, मिट्टी का तेल, डीजल, फिनाइल, गोलि, पाउडर, उपचारित, धतूर, कनेर, मोनो, पेस्टिसाइड, थोथा, माहुर, सल्फर, चूना (घोल|आंख), फार्मलिन, डार्मेक्स, गंधक, चारामार, पैरा क्वाट, रतनजोत, टिकिया
  - j[ae]h[ae]?r, k(ee|i)t nas, (kharpatwar|ghas) (nas|mar), (chuh|k(ee|i)d)* (mar|wal), (chuh|k(ee|i)d|ghas|khet|spray|fasal) ~ dawa, s[ae]lf[ao]s, kemikal, tejab, goli, powder$, dhatur, kaner, thotha, gan(d|th)ak, ratanjot
  - விஷ(ம|த்)(?!ய), வெஷ, நஞ்சு, பாய்சன், (பூச்சி|களை|கள|பூஞ்சாண)* (கொல்லி|மருந்), எலி ~ (மருந்|பேஸ்|கேக்|பாஷா|பிஸ்க), (வயல|பயிர|செடி|தோட்ட) ~ மருந், பால்டாயி, பாலிடா, குருணை?, குருண, அரளி, ஒட்டந்த, ஒடுவ, சாணி பவுடர, மாத்திர(?!ம), கெமிக்கல், ரசாயன, ஆசிட், மண்ணெண்ண, சீமெண்ண, டீசல், பவுடர, மோனோ, செல்பாஸ், துத்தம், கந்தக, பூச்சி பொடி, பார்மலின
  - v[ie]sh?a(m|th), (p(oo|u)chi|kalai?)* (koli|marun), eli ~ (marun|past|pest|cake), pal[i]?d[ao], kurun, arali, sani powder, mathira, p(oo|u)chi podi, visha vayu
medicine:
  - medicine, liquid, solution, bottle, tin$, dose$
  - दवा, दबाई, घोल, बोतल, शीशी, डिब्ब
  - dawa, ghol, botal, s?h(ee|i)shi, dib[ae]
  - மருந், கரைசல, பாட்டில, டப்பா
  - marun, karaisal, dab+a$
fertilizer:
  - urea, fertili, dap$, potash
  - यूरिया, खाद$, डीएपी
  - y?uri?ya$, khad$
  - யூரியா, உர(ம|த்)
  - uram, urath
spraying:
  - spray, dusting, mixing, knapsack, nozzle, after spring, while spring, mist blower, fogging, drone
  - छिड़क, छिट, छींट, स्प्रे, इस्प्रे, इस प्रे$, सप्रे, दवा* (डाल|मार|छि|घोल|मिला), नोजल, टंकी, भुरक, बुरक
  - chi[dr]a?k, [i]?spre, dawa* (dal|mar|ghol|mila), tanki, b[h]?ur[a]?k
  - தெளி, ஸ்ப்ரே, ஸ்பிரே, மருந்* (அடி|கல|போட|தூவ), மருந்தடி, நாசில், அடிக்கும் போது, பத்து டேங்க, தூவும்
  - th?eli[ckp], marun* (adi|kala|pot), adikum [bp]othu, th(oo|u)vum
ingested:
  - swall?ow, drank, drunk, drinked, consumed, ingest, gulp, sipped, a sip, ate$, eaten, licked, chewed, tasted, sucked, (took|taken|had) ~ (poison|tablet|pill|pesticide|[cs][eu]lph[oa]s), (in|into) (his|her|my|the) mouth, after (drinking|eating), overdose, chewing, took ~ spoons, took ~ pills, mouthful, sucking the, down (my|his|her) throat, spoon of
  - पीलिया है, (पी\s|खा\s|गटक|निगल|चाट|चबा|चख|फांक) (ल[ीि]|लेल|ग[यईए]|चुक|रख|डाल|बैठ), पिया$, पी है, खाई है, खाया, खइल, पियल, निगल, गटक, सेवन कर ल, मुंह में, (पीने|खाने) (के बाद|से), पिला द[ीि], अंदर चल[ाी] ग, पीग्यो, पेट में ~ चल[ाी], घूंट, चूस रह, खाकर
  - khaliya, (pi\s|pee\s|kha\s|gatak|nigal|chat|chaba|chakh) (li|ga[yie]|gy|chuk|rakh), piya$, khaya, nigal, gatak, (mun?h|mooh|mu) me, (p(i|ee)ne|khane) (ke bad|se), andar chal[ai], pee\slay, pet me chal[ai], sabji khay, chus rah, gh(oo|u)nt
  - குடி(?!சை|*(வேன்|லாம|றேன்|ச்சா$|தால்$))(ச|த்), சாப்(பி)?ட்?ட(?!(லா|ா$|ால்)), சாப்டு, தி[ன]்[னர](ு|ட்|த|ா), திண்டு(?!க்க), [மவ][ுி]ழுங்கி, நக்கி, அருந்தி, உட்கொண்ட, வாய* (போட்|வ[ைெ]?ச்|போயி|பட்), வாய்க்குள், உறிஞ்சி, உள்ள போயி
  - kudi(?!*(ven|lam|ren|cha$))(ch|th|s|c), sap+i?[td](?!(alam|a$)), th?in(u|d|t|r), [mv][ui]lungi, naki, va[yi]+(la|kula) (pot|v[ae]ch|poi|poy|pat), urinji, ula po[iy], thondai* po[iy]
contact:
  - splash, spill?(ed|t)$, soaked, drenched, leak, (got|went|gone|fell|fallen|blew|entered) (in|into|on|onto|over|all over) (my|his|her|both), all over (my|his|her|me|him), drip+ed, dripping, rubbed, poured, burst, stirred, bare (hand|arm), shot in, hair$, broke in, filled up with, barefoot, blew in
  - (में|पर|पे|ऊपर) ~ (चल[ाी] ग|गिर ग|पड़ ग|घुस ग|लग ग), छींट, छलक, भीग ग, लीक, रिस (ग|क|रह), टपक, उड़ेल, मल ल, नंगे हाथ, हाथ डाल, सिर में, (पर|पे) (गिर|उलट), हाथ से ~ लगा, रिस, पिचकारी, आंख में लग
  - (me|mein|par|pe|upar) ~ (chal[ai]|gir|pad|ghus|lag) g, ch(ee|i)nt[ae]$, bh(ee|i)g g, tapa?k, udel, mal li, nange hath, hath dal, sir me, (par|pe) gir, g(ee|i)le kapd, rist[ai], balo me, pichkari, an?kh me lag, b(oo|u)nd gir, chapak
  - பட்டு, பட்ட(து|தி), தெறி[சத], கொட்டி, ஊத்தி(க்|டு|ரு), சிந்தி, நனை?ஞ்ச, நனைந், ஒழுகி, லீக், கசி, சொட்டி, கசக்கி, தே(ய்)?ச்ச, பூசி, கைய விட்டு, பீச்சி, தடவி, பூட்ஸ
  - pat+u?(du|ru|ch|th), theri(ch|th), koti, (oo|u)thi(k|du|ru), sinthi, nan(a|ai)nj, olugi, soti, kasaki, thei?ch, p(oo|u)si(k|t), kaiya vit, p(ee|i)chi, thadavi, nanaich
inhaled:
  - inhal, breathed, fumes, vapou?r, gas$, smell, smoke, mist$, cloud$, breathing it
  - गैस, सूंघ, धुआं, धुएं, भाप, गंध$, बदबू, महक, (दवा|जहर|स्प्रे) ~ चढ़, सांस (में|के साथ), नाक में
  - s(u|oo)ngh, dhua, badbu, (dawa|j[ae]h[ae]r|spray) ~ cha(th|d|rh), sans me, nak me, fefd
  - சுவாசி, நெடி, வாடை, வாட$, புகை(?!யி|யா), கேஸ், வாயு, முகர், மோந்து, ஆவி
  - s[u]?vasi, nedi, vadai, pugai$, mon[td]h?u

# Signs
critical_sign:
  - unconscious, un conscious, faint, collaps, passed out, black(ed|ing) out, senseless, unrespons, (not|isnt|wont|doesnt|cant|cannot|unable to|not able to|stopped|barely|hardly) (breath|wak|respond|speak|talk|get* up|stand|open* ~ eyes), lost (his |her )?(conscious|sense), no pulse, breathless, (short of|difficulty|trouble|struggling|hard to|problem) ~ breath, breath ~ (difficult|problem|trouble|fast|slow|heav), gasp, chok(ing), froth, foam(ing| from| at| is| com), convuls, seizure, fits$, a fit$, (turn|gone|going|lips) ~ blue, chest (pain|tight|is tight|feels), pain in ~ chest, heart attack, paraly, (lying|lies) ~ (still|motionless|ground), not moving, slurr, pupils, isnt (moving|talking), not talking, floppy, limp$, jerking, heart (is )?(beating|racing|pounding), wheez, knocked (him|her) out
  - बेहोश, बेहोस, बेसुध, अचेत, मूर्छ, गश$, होश (नहीं|में नहीं|खो|ना), सांस ~ (नहीं|नही|फूल|रुक|अटक|उखड़|दिक्कत|तकलीफ|परेशानी|बंद|तेज), दम घुट, झाग, फेन$, दौर[ाे] (पड़|आ), मिर्गी, झटके आ, ऐंठ, अकड़, तड़प, छटपट, (उठ|बोल|हिल|जाग)* (ही |भी |डुल )?(नहीं|नही|\sना$), नील[ाीे] (पड़|हो), (सीन|छाती) ~ (दर्द|जकड़|भारी), दिल का दौरा, अटैक आ, लकवा, नब्ज, गिर[ाी]? पड़[ाेी], आंख* (पलट|उलट|चढ़), आवाज नहीं (दे|आ), पुतल, ढेर हो, दम उखड़
  - be hos, besuth, achet, hosh? (me )?n, san?s ~ (nah|nhi|f(oo|u)l|ruk|atak|ukhad|dikat|takl|band), dam ghut, jhag$, daur[ae] (pad|a), mirgi, jhatke a, akad, tadap, (uth|bol|hil|jag)* (hi |bhi )?(nah|nhi), n(ee|i)l[aie] (pad|ho), (s(ee|i)ne|chati) ~ (dard|jakad), lakwa, gir[ai]? pad[aei], jhag (bhi )?a r
  - மயங்கி, மயக்கம் (போட்|ஆ|அடை), மயக்கமா(கி|யி|ன|$), (சுய)?(நினைவ|நெனவ|நெனப்ப|உணர்வ) ~ (இல்ல|இழ), நினைவிழந், பேச்சு ~ (இல்ல|வரல|குழறு), மூச்ச ~ (முடிய|திணற|வாங்கு|இல்ல|வரல|அடை|கஷ்ட|சிரம|நின்|முட்டு|விடல), மூச்சுத்திணற, நுரை, நுர$, நொர, வலிப்பு, இழுக்குது, இழுத்துக், வெட்டி வெட்டி, துடிக்கி?[றர], துடிக்குது, (எழுந்|எந்தி|எழும்ப|பேச|அசை|கண்* (திற|தொற|முழி))* மாட்?[டே], எந்திரிக்க(ல| முடிய| மாட்), (சத்த|குரல்)* (இல்ல|வரல), எழுந்திருக்க, அசைவ* இல்ல, நெஞ்ச* (வலி|அடை), மாரடைப்ப, சுருண்டு விழு, முழிக்கல, துவண்டு, (நெனவ|நினைவ)ில்லா, கிறங்கி
  - mayang, mayakam (pot|a), mayakama, (suya)?(ninaiv|nenav|nenap) ~ il, pechu ~ (il|varal), m(oo|u)ch ~ (mudiy|th[ie]nar|vang|il|varal|adai|kasht|nin|vidal), n[uo]ra(i|$), valipu, iluk, thudik, (elun|en[td]h?iri|pesa)* mat, en[td]h?irikal, nenj* (vali|adai), mulikal, thuvand, [bp]athil ila
symptom:
  - vomit, throwing up, threw up, puk(e|ing), nause, dizz, gidd, head ~ (spin|ache|reel), headache, sweat, trembl, shak(ing|y), shiver, twitch, drool, saliva, blur, (cant|cannot|unable to|not able to) (see|open|walk|move|feel), numb$, numbness, drows, confused, cramp, stomach ~ (pain|ache|hurt), loose motion, diarrh, itch, rash(es)?$, blisters, sick$, unwell, (is|are|am|all|very|fell|feel|feeling) ill$, feel ~ (weak|bad|strange|uneasy|funny), swell, swollen, pain$, paining, hurts, fever, cough, serious$, droop, nonsense, (see|seeing|looks|vision is) double, tingl, babbl, peeling, throw up, retch, pus$, (no|not passing) urine
  - (?<!हवा\s)उल्?टि(?! (मुड़|चल|दिशा|तरफ)), कै$, मिचल, मतली, जी (घबरा|मचल), चक्कर (आ|खा), (सिर|सर|माथा) ~ (घूम|दर्द|चकरा|भारी|फट), पसीन, कांप, कंपकंप, लार$, धुंधल, (दिख|सूझ) ~ (नहीं|नही|कम), अंधेरा छा, सुन्न, घबराहट, बेचैन, मरोड़, दस्त$, खुजल, चकत्त, छाल[ाे], तबीयत, तबियत, हालत (खराब|बिगड़|गंभीर), सूज, दर्द, बुखार, खांस, बीमार$, बड़बड़, बहकी, लड़खड़, सुस्त, फड़क, खड़[ाे] नहीं, फफोल, दो दो दिख, (खाल|चमड़ी) उतर, उबकाई
  - (?<!hawa\s)ul[a]?ti(ya)?n?$(?! (mud|chal)), michl, ji (ghabra|machal), chak+ar (a|kh), (sir|sar) ~ (gh(oo|u)m|dard|chakra), pas(i|ee)n[ae], kan?m?p (r|n), lar$, dhun[td]h?l, dikh ~ (nah|nhi), sun (ho|pad), ghabra, bechain, dast$, khujl, chal[e]$ (pad|ho), tabiy?at, halat (kharab|bigad), s(u|oo)j(an|$), dard, bukhar, khansi, b(i|ee)mar$, ladkhad, (khal|chamdi) utar, do do dikh, sust$, dikhna kam, ladkhada, ubkai, fafol
  - வாந்தி, குமட்ட, மயக்க, தல* (சுத்|சுற்|வலி|கிறு), கிறுகிறு, வேர்(த்து|க்கு|வை), வியர், நடுங்கு, நடுக்கம, உதறு, எச்சில், ஜொள்ளு, மங்கல, பார்வை, கண்* (தெரிய|திறக்க|தொறக்க|இருட்|சொருக|செருக), மரத்து(ப்| )?போ, வயி* (வலி|போக்கு), பேதி, அரிக்கு, அரிப்ப, தடிப்ப, தடிச்ச, கொப்[புப]ள, [உஒ]டம்* (சரியில்|முடிய), வீங்கி, வீக்க, வலி(க்குது|யா$|\sதாங்க), காய்ச்சல், ஜுரம், இருமல், உளறு, சீரியஸ், தள்ளாடு, நிக்க முடிய, ஒரு மாதிரி, ரெண்டா தெரி, தோல் உரி, தல* வெடி
  - van[td]h?i$, van[td]h?i(y|ed), kumat, mayak, thala* (suth|vali), kiru kiru, ver(thu|ku|vai), nadu(ng|k), echil, mangal(a|$), kan* (theriy|th[io]rak), marathu po, [bp]ethi$, ari(k|p)u, kop[ua]l, v(ee|i)(ngi|kam), vali(k|$), kai?y?chal, juram, ularu, renda theri, thol uri, irumal
burning:
  - burn(s|ing)$, sting(s|ing), irritat, red$, watering$
  - जलन, जल रह, लाल$
  - jalan, jal r, lal$
  - எரியு, எரிச்ச, எரிகிற, செவந், சிவந்
  - eri(y|ch), s[ei]van[td]
animal_sign:
  - bloat, (not|stopped|isnt|wont) (eat|chew|graz|feed|giving milk), off (its |her )?feed, mastitis, lumpy, lumps, foot and mouth, ticks?$, lice$, limp, lame$, maggot, calving, placenta, prolapse, dying, died, disease, treatment, deworm, wound, sores, vet$, veterinar, blown up, straining
  - अफार, अफर, आफर, पेट फूल, (चारा|खाना|दाना|कुछ) ~ (नहीं खा|छोड़), खा* (पी )?नहीं, जुगाली, थनैल, थन(ों)?$, लंपी, लम्पी, गांठ, खुरपका, मुंहपका, गलघोंटू, किलनी, चिचड़, जूं$, लंगड़, जेर$, ब्या(ने|ई|ह), मर (रह|ग), बीमारी, इलाज, ब्या नहीं
  - afa?ra, pet f(oo|u)l, (chara|khana|kuch) ~ (nahi? kha|nhi kha|chod), jugali, thanail, lampi, khurpaka, galghot, kilni, chichad, lang[a]?d, jer$, mar (rah|rh|ga), b(i|ee)mari, ilaj, bya nahi
  - உப்பி, உப்புச, ஊதி, (தீனி|தீவன|இரை|புல்) ~ (எடுக்க|திங்க|தின்ன|சாப்பிட)(ல|வில்| மாட்), மேயல, அசை? போட, மடி, கோமாரி, அம்மை, கழிச்சல், கழியு, உண்ணி, நொண்டு, நஞ்சுக்கொடி, ஈன, செத்து, சாகு, இறந்த, சிகிச்சை, வைத்திய, கன்னு போட முடிய
  - upi, upusa, (th(ee|i)ni|th(ee|i)vanam) ~ (eduk|thing|sap), asai? pod, madi$, komari, amai$, kalichal, uni$, nond, sethu, saguth, kanu poda mudiy
