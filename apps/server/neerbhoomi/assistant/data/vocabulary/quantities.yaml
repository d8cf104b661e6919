number:
  "-0.25": paune, pauna, पौने, पौना, पौन, paun, पौणा
  "0.25": sava, sawa, सवा, quarter, கால், kaal
  "0.5": half, aadha, adha, sadhe, saadhe, आधा, साढ़े, அரை, arai, aadh, aadhi, aadhe, addha, sade, आध, अद्धा, அர, ara, साडे
  "0.75": முக்கால், mukkaal, முக்கா, mukka, mukkaa, mukkal, three quarters
  "1": one, first, ek, एक, ஒரு, ஒன்று, ஒண்ணு, ஒண்ணாம், ஒன்றாம், oru, onnu, ஒன்னு, pehli, पहली, इक, ஒண்ணே, onne, onu
  "1.5": dedh, derh, डेढ़, ஒன்றரை, ஒன்னரை, onnarai, ondrarai, ded, onnara, ஒன்றர
  "2": two, couple, second, do, दो, இரண்டு, ரெண்டு, இரண்டாம், ரெண்டாம், rendu, irandu, dui, दुइ, दुई, दू, ரெண்டே, இரண்டே, rende, rantu
  "2.5": dhai, dhaai, ढाई, अढ़ाई, இரண்டரை, ரெண்டரை, rendarai
  "3": three, few, third, teen, tin, तीन, மூன்று, மூணு, மூன்றாம், மூணாம், moonu, moondru, munu, तिन्न, மூணே, moone
  "3.5": மூன்றரை, மூணரை, moonarai
  "4": four, fourth, char, chaar, चार, நான்கு, நாலு, நான்காம், நாலாம், naalu, naangu, nalu, நாலே, naale
  "4.5": நான்கரை, நாலரை, naalarai
  "5": five, fifth, panch, paanch, पाँच, ஐந்து, அஞ்சு, ஐந்தாம், அஞ்சாம், anju, ainthu, पंज, पाच, aindhu, அஞ்சே, anje, ancu
  "6": six, sixth, chhe, chah, che, छह, छः, छे, छै, ஆறு, ஆறாம், aaru, chhah, chheh, chhai, cheh, छ, aru, ஆறே
  "7": seven, seventh, saat, सात, ஏழு, ஏழாம், ezhu, sat, सत्त, elu, yezhu
  "8": eight, eighth, aath, आठ, எட்டு, எட்டாம், ettu, ath, अट्ठ
  "9": nine, ninth, nau, नौ, ஒன்பது, ஒம்பது, ஒன்பதாம், onbadhu, ombadhu, ombodhu, onbathu, ompatu, onpatu
  "10": ten, tenth, das, दस, பத்து, பத்தாம், pathu, dus, paththu
  "11": eleven, eleventh, gyarah, ग्यारह, பதினொரு, பதினொன்று, பதினோரு, pathinonnu, padhinonnu, பதினொன்னு, gyara
  "12": twelve, twelfth, barah, बारह, பன்னிரண்டு, பன்னெண்டு, bara, pannendu, pannandu, panniredu, பன்னிரெண்டு, noon, midnight
  "13": thirteen, thirteenth, terah, तेरह, பதிமூன்று, பதிமூணு, pathimoonu
  "14": fourteen, fourteenth, chaudah, चौदह, பதினான்கு, பதினாலு, pathinaalu
  "15": fifteen, fifteenth, pandrah, पंद्रह, पन्द्रह, பதினைந்து, பதினஞ்சு, pandra, pathinanju, padhinanju
  "16": sixteen, sixteenth, solah, सोलह, பதினாறு, pathinaaru
  "17": seventeen, seventeenth, satrah, सत्रह, பதினேழு, pathinezhu
  "18": eighteen, eighteenth, atharah, अठारह, பதினெட்டு, pathinettu, अट्ठारह
  "19": nineteen, nineteenth, unnis, उन्नीस, பத்தொன்பது
  "20": twenty, twentieth, bees, बीस, இருபது, இருவது, இருபத்து, இருபத்தி, irubadhu, bis, iruvathu, iruvadhu
  "21": ikkis, इक्कीस
  "22": bais, बाईस
  "23": teis, तेईस
  "24": chaubis, चौबीस
  "25": pachis, पच्चीस, இருபத்தைந்து, இருபத்தஞ்சு, pachees, pacchis
  "26": chhabbis, छब्बीस
  "27": sattais, सत्ताईस
  "28": atthais, अट्ठाईस, अठाईस
  "29": untis, उनतीस
  "30": thirty, thirtieth, tees, तीस, முப்பது, muppadhu, muppathu
  "31": iktis, इकतीस
  "32": battis, बत्तीस
  "35": paintis, पैंतीस, முப்பத்தைந்து, முப்பத்தஞ்சு
  "36": chhattis, छत्तीस
  "40": forty, chalis, चालीस, நாற்பது, நாப்பது, naarpadhu, chaalis, naapadhu, naappathu
  "45": paintalis, पैंतालीस, நாற்பத்தைந்து, நாப்பத்தஞ்சு
  "48": adtalis, अड़तालीस
  "50": fifty, pachas, पचास, ஐம்பது, அம்பது, aimbadhu, ambadhu, ambathu
  "55": pachpan, पचपन
  "60": sixty, साठ, அறுபது, saath, அறுவது, arubadhu, aruvathu, arubathu
  "65": painsath, पैंसठ
  "70": seventy, sattar, सत्तर, எழுபது, எழுவது, ezhubadhu, ezhuvathu
  "75": pachattar, पचहत्तर
  "80": eighty, assi, अस्सी, எண்பது, எம்பது, enbadhu
  "90": ninety, nabbe, नब्बे, தொண்ணூறு, thonnooru
  "100": hundred, sau, सौ, நூறு, nooru
  "150": நூத்தம்பது
  "200": இருநூறு, irunooru
  "300": முந்நூறு, முன்னூறு, munnooru
  "500": ஐநூறு, ainooru
  "1000": thousand, hazar, hazaar, हज़ार, ஆயிரம், aayiram
unit:
  hour: hour, hr, hrs, h, ghanta, gante, घंटा, घण्टा, घन्टा, மணி நேரம், மணிநேரம், mani neram, ghante, அவர், மணி நேரமா, mani nerama
  minute: minute, min, minat, मिनट, நிமிடம், நிமிஷம், nimisham, nimidam, mins, mint, மினிட்ஸ், நிமிட், मिंट
  clock: am, pm, a m, p m, oclock, o clock, baje, बजे, மணி, மணிக்கு, மணியிலிருந்து, மணிலேருந்து, மணிலிருந்து, mani, manikku, manila, maniku, மணில, at night, in the night, in the morning, in the evening, in the afternoon, bje
  day_of_month: tarikh, tareekh, तारीख, தேதி, ஆம் தேதி, ம் தேதி, ந்தேதி, thethi, am thethi, thedhi, tarik, date
  ordinal: st, nd, rd, th
  millimetre: mm, millimetre, millimeter, मिमी, मिलीमीटर, एमएम, மிமீ, மி மீ, மில்லிமீட்டர், மில்லி மீட்டர், m m, mili, मिली, एम एम, மில்லி, எம் எம், எம்எம்
  centimetre: cm, centimetre, centimeter, सेंटीमीटर, சென்டிமீட்டர், senti, सेमी
  inch: inch, इंच, அங்குலம், இன்ச், இஞ்ச்
  finger: finger, ungal, ungli, उंगल, अंगुल, उंगली, விரக்கடை, விரற்கடை
  day: day, din, dino, दिन, நாள், நாட்கள், naal, naalla, naalukku, நாளு, நாளைக்கு, naalaiku, naalaikku, roz, रोज, நாளாச்சு, dat
  week: week, hafta, saptah, हफ्ता, सप्ताह, வாரம், vaaram
  month: month, mahina, महीना, மாதம், மாசம், masam, maah, माह, maasam, மாதக்
  year: year, yr, yrs, saal, sal, साल, वर्ष, வயது, வயசு, வருடம், வருஷம், vayasu, vayathu, baras, बरस, varusham, varusathu, வருசம்
  gram: gram, gm, ग्राम, கிராம்
  kilogram: kg, kilo, kilogram, किलो, கிலோ, kgs, கேஜி
  litre: litre, liter, ltr, लीटर, லிட்டர்
  bag: bag, bori, katta, बोरी, कट्टा, மூட்டை, mootai, sack, katte, gatta, thaila, गट्टा, थैला, बैग, बोरा, மூடை, மூட, மூட்ட, mootta, moota, moodai, சாக்கு, பேக்
  hectare: hectare, ha, hect, hactare, हेक्टेयर, ஹெக்டேர், எக்டர்
  acre: acre, acer, ekad, ekar, killa, kille, एकड़, किल्ला, किला, ஏக்கர், ஏக்கரா, ekkar, ekra, एकर, killey, ekkaru, ekkaruku
  bigha: bigha, beegha, बीघा, பிகா, बिगहा
  guntha: guntha, gunta, गुंठा, குண்டா
  cent: cent, सेंट, சென்ட், செண்டு, சென்டு
  kanal: kanal, कनाल
  quintal: quintal, kuntal, क्विंटल, कुंतल, कुंटल, குவிண்டால்
  fortnight: fortnight, pakhwada, पखवाड़ा
  biswa: biswa, katha, kattha, कट्ठा, बिस्वा, bissa, बिस्सा
  marla: marla, marle, मरला
  kuzhi: kuzhi, குழி
  ma: maa, ma, மா, மாவுக்கு
  kani: kaani, kani, காணி
  veli: veli, வேலி
ordinal:
  ordinal: first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth, thirtieth
beside_one:
  quarter: sava, sawa, सवा, paune, pauna, paun, पौने, पौना, पौन
# These can stand between a number and its unit, or beside a bare number.
particle:
  point: point, पॉइंट, प्वाइंट, दशमलव, புள்ளி, பாயிண்ட்
  particle: a, an, of, the, more, full, whole, about, only, odd, hi, ही, ko, को, ka, ki, ke, का, की, के, me, mein, में, ku, la, ek do, aur, और, per, prati, प्रति, each, another, har, हर
